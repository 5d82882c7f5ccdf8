import { palette, translucent } from './palette'

function shadow(y: number, blur: number, opacity: number, colour: string = palette.black) {
  return { boxShadow: `0px ${y}px ${blur}px ${translucent(colour, opacity)}` }
}

export const shadows = {
  card: shadow(2, 8, 0.05),
  menu: shadow(6, 16, 0.12),
  bar: shadow(-3, 14, 0.07),
  dialog: shadow(10, 24, 0.25),
  glow: shadow(6, 14, 0.28, palette.brand.DEFAULT),
} as const
