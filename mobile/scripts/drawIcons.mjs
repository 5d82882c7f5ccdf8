// Redraws the app's icons. Run it with `npm run icons -w mobile` after changing the mark.
import sharp from 'sharp'

import { palette } from '../src/theme/palette.ts'

const { brand, gold, white } = palette

// A map pin that holds a parcel, on a 100-point square.
const pin = 'M50 88C39 76 21 61 21 42a29 29 0 0 1 58 0c0 19-18 34-29 46Z'
const parcelFaces = [
  ['M50 25l14 7.5-14 7.5-14-7.5Z', gold],
  ['M34.5 35l14 7.5v17l-14-7.5Z', brand.DEFAULT],
  ['M65.5 35l-14 7.5v17l14-7.5Z', brand.deep],
]
const mark =
  `<path d="${pin}" fill="${white}"/>` +
  parcelFaces.map(([face, fill]) => `<path d="${face}" fill="${fill}"/>`).join('')
const silhouette = `<path fill="${white}" fill-rule="evenodd" d="${pin}${parcelFaces.map(([face]) => face).join('')}"/>`

const ground = (radius) =>
  `<linearGradient id="red" x2="1" y2="1"><stop stop-color="${brand.DEFAULT}"/>` +
  `<stop offset="1" stop-color="${brand.deep}"/></linearGradient>` +
  `<rect width="100" height="100" rx="${radius}" fill="url(#red)"/>`
const scaled = (scale) =>
  `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${mark}</g>`

const pictures = [
  ['assets/icon.png', 1024, ground(0) + scaled(0.85)],
  // Android crops an adaptive icon to its middle two thirds.
  ['assets/mark.png', 1024, scaled(0.62)],
  ['assets/logo.png', 384, ground(24) + scaled(0.85)],
  ['assets/favicon.png', 96, ground(22) + mark],
  ['assets/notification.png', 96, silhouette],
  ['public/icon-192.png', 192, ground(0) + scaled(0.8)],
  ['public/icon-512.png', 512, ground(0) + scaled(0.8)],
]

for (const [file, size, body] of pictures) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${body}</svg>`
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(file)
}
