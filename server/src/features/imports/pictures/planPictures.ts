import { posix } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { IMPORT_LIMITS, MEGABYTE } from '@sales/domain/protocol/imports'
import type { Settings } from '../../../config/settings'
import { loadMarks } from '../commerceMl/marks'
import { Fault } from '../notes'
import type { ImportFile, ImportPlan } from '../plan'
import { openZip, type ZipEntry } from '../reading/zip'
import { loadDirectory } from '../sheets/directory'
import { pictureUrl, renderPicture, storePicture } from './storage'

const PICTURE = /^(?!\._).+\.(jpe?g|png|webp|gif|tiff?|avif)$/i
/** `M-1_2.jpg` and `M-1 (2).jpg` are further pictures of `M-1`. */
const COUNTER = /(_\d{1,2}|\s*\(\d{1,2}\))$/

const fileNameOf = (path: string) =>
  posix.basename(path.replaceAll('\\', '/')).normalize().toLowerCase()

export async function planPictures(plan: ImportPlan, file: ImportFile, settings: Settings) {
  const { orgId } = plan.org
  plan.counted = ['products']
  const { bytes: archive, encoding = 'UTF-8' } = file
  const entries = (await openZip(archive, encoding)).filter(({ path }) =>
    PICTURE.test(fileNameOf(path)),
  )
  if (entries.length === 0) throw new Fault('no_rows')
  // A folder's name plays no part, so it may be in any encoding.
  if (entries.some(({ path }) => fileNameOf(path).includes('\ufffd'))) {
    throw new Fault('wrong_name_encoding', { encoding })
  }
  const products = await loadDirectory(plan.org, 'products', ['sku'])
  const byFileName = new Map<string, { id: string; order: number }[]>()
  for (const { id, picturePaths } of (await loadMarks(plan.org)).values()) {
    if (!products.byId.has(id)) continue
    picturePaths
      .map(fileNameOf)
      .forEach((name, order) =>
        byFileName.set(name, [...(byFileName.get(name) ?? []), { id, order }]),
      )
  }
  function ownersOf(name: string) {
    const stem = posix.parse(name).name
    const exact = products.matching('sku', stem)
    const order = exact.length > 0 ? 0 : Number(COUNTER.exec(stem)?.[0].replace(/\D/g, ''))
    const matches = exact.length > 0 ? exact : products.matching('sku', stem.replace(COUNTER, ''))
    return byFileName.get(name) ?? matches.map(({ id }) => ({ id, order }))
  }

  const matched: ZipEntry[] = []
  const galleries = new Map<string, { url: string; order: number }[]>()
  for (const entry of entries) {
    const place = { column: entry.path }
    const owners = ownersOf(fileNameOf(entry.path))
    if (owners.length === 0) plan.warnings.add('unmatched_picture', place)
    else if (entry.size > IMPORT_LIMITS.pictureBytes) {
      plan.errors.add('picture_too_big', place, { limit: IMPORT_LIMITS.pictureBytes / MEGABYTE })
    } else {
      const bytes = await buffer(entry.read())
      await renderPicture(bytes, 'thumb').catch(() => plan.errors.add('not_a_picture', place))
      const url = pictureUrl(orgId, bytes)
      for (const { id, order } of owners)
        galleries.set(id, [...(galleries.get(id) ?? []), { url, order }])
      matched.push(entry)
    }
  }
  for (const [id, gallery] of galleries) {
    const urls = gallery.sort((a, b) => a.order - b.order).map(({ url }) => url)
    plan.add('products', 1, { id, photoUrls: [...new Set(urls)] })
  }
  plan.prepare = async () => {
    for (const entry of matched) await storePicture(settings, orgId, await buffer(entry.read()))
  }
}
