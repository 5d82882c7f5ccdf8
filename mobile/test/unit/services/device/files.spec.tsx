// expo-file-system runs here on the in-memory disk that it ships for tests.
import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { ImageManipulator } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'
import { shareAsync } from 'expo-sharing'
import {
  getPhotoPart,
  getPhotoUri,
  keepPhoto,
  removePhoto,
} from '../../../../src/services/device/photoFiles'
import { pickPhotos } from '../../../../src/services/device/photoPicker'
import { pickFile } from '../../../../src/services/device/pickFile'
import { shareFile } from '../../../../src/services/device/shareFile'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
}))

/** A picture that saves as a text naming its size and format. Returns what is not yet released. */
function givenPicture(width, height) {
  const unreleased = new Set()
  const track = (object) => {
    unreleased.add(object)
    return Object.assign(object, { release: () => unreleased.delete(object) })
  }
  let scale = 1
  const saveAsync = async ({ format }) => {
    const file = new File(Paths.cache, 'shrunk.jpg')
    file.write(`${width * scale}x${height * scale} ${format}`)
    return { uri: file.uri }
  }
  const context = track({
    resize(size) {
      scale = size.width ? size.width / width : size.height / height
      return context
    },
    renderAsync: async () => track({ width: width * scale, height: height * scale, saveAsync }),
  })
  ImageManipulator.manipulate.mockReturnValue(context)
  return unreleased
}

describe('photoFiles', () => {
  it.each([
    [4000, 3000, '1600x1200 jpeg'],
    [3000, 4000, '1200x1600 jpeg'],
    [800, 600, '800x600 jpeg'],
  ])('keeps a %ix%i picture as %s outside the cache', async (width, height, saved) => {
    const unreleased = givenPicture(width, height)
    expect(await keepPhoto('a1', 'file:///camera.jpg')).toEqual({ ok: true })
    const uri = await getPhotoUri('a1')
    expect(uri).toBe(`${Paths.document.uri}photos/a1.jpg`)
    expect(await new File(uri).text()).toBe(saved)
    expect(await getPhotoPart('a1')).toEqual({
      ok: true,
      part: { uri, name: 'a1.jpg', type: 'image/jpeg' },
    })
    expect(unreleased.size).toBe(0)
  })

  it('reports a removed photo as missing, and removes it twice without harm', async () => {
    givenPicture(800, 600)
    await keepPhoto('b2', 'file:///camera.jpg')
    await removePhoto('b2')
    await removePhoto('b2')
    expect(await getPhotoPart('b2')).toEqual({ ok: false, reason: 'missing' })
  })

  it('tells an unreadable picture from a full disk', async () => {
    ImageManipulator.manipulate.mockReturnValue({
      renderAsync: () => Promise.reject(new Error('Could not load the image')),
      release() {},
    })
    expect(await keepPhoto('c3', 'file:///notes.txt')).toEqual({ ok: false, reason: 'unreadable' })
    givenPicture(800, 600)
    jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('No space left'))
    expect(await keepPhoto('c3', 'file:///camera.jpg')).toEqual({ ok: false, reason: 'not_saved' })
    expect(await getPhotoUri('c3')).toBeNull()
  })
})

describe('photoPicker', () => {
  it('tells a cancelled gallery from a broken one', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null })
    expect(await pickPhotos()).toEqual({ ok: false, reason: 'cancelled' })
    ImagePicker.launchImageLibraryAsync.mockRejectedValueOnce(new Error('No activity found'))
    expect(await pickPhotos()).toEqual({ ok: false, reason: 'unavailable' })
  })

  it('holds the gallery to its limit', async () => {
    const assets = [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }]
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets })
    expect(await pickPhotos(2)).toEqual({ ok: true, uris: ['a', 'b'] })
  })
})

it('shares a file under a safe name and clears it on the next share', async () => {
  await shareFile({ name: '../Долги 03/2026.csv', mimeType: 'text/csv', content: 'имя;долг' })
  const [uri, options] = shareAsync.mock.lastCall
  expect(decodeURI(uri)).toBe(`${Paths.cache.uri}shared/_._Долги 03_2026.csv`)
  expect(options.mimeType).toBe('text/csv')
  expect(await new File(uri).text()).toBe('имя;долг')

  await shareFile({ name: 'a.bin', mimeType: 'application/zip', content: Uint8Array.of(0, 255) })
  expect([...(await new File(shareAsync.mock.lastCall[0]).bytes())]).toEqual([0, 255])
  expect(new File(uri).exists).toBe(false)
})

it('gives a picked file of unknown type a type, which Android needs to upload it', async () => {
  const asset = { name: 'prices.csv', size: 9, uri: 'file:///cache/x.csv', lastModified: 0 }
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [asset] })
  expect((await pickFile()).part).toEqual({
    uri: asset.uri,
    name: asset.name,
    type: 'application/octet-stream',
  })
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null })
  expect(await pickFile()).toBeNull()
})
