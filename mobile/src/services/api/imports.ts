import {
  importReport,
  importRun,
  XLSX_TYPE,
  type ImportKind,
  type ImportReport,
} from '@sales/domain/protocol/imports'
import { Refusal } from '@sales/domain/protocol/refusal'
import { z } from 'zod'

import type { PickedFile } from '../device/pickFile'
import { shareFile } from '../device/shareFile'
import type { Connected } from '../sync/phoneFeature'

const LONG_WAIT_MS = 30 * 60_000

export interface Upload {
  kind: ImportKind
  file: PickedFile
  encoding: string
  mapping: Record<string, string>
}

/** A file's errors come back as part of its report, not as a failure. */
export async function sendImport(
  { api, organisation }: Connected,
  { kind, file, encoding, mapping }: Upload,
  dryRun: boolean,
): Promise<ImportReport> {
  const data = new FormData()
  data.append('file', file.part)
  const params = { orgId: organisation.id, dryRun, encoding, mapping: JSON.stringify(mapping) }
  const headers = { 'Content-Type': 'multipart/form-data' }
  const request = {
    method: 'POST',
    url: `/admin/imports/${kind}`,
    params,
    data,
    headers,
    timeout: LONG_WAIT_MS,
  }
  return api.call(request, importReport).catch((error: unknown) => {
    const report = error instanceof Refusal && importReport.safeParse(error.details).data
    if (!report) throw error
    return report
  })
}

/** From 0 to 1, for the import under way; null where none is being applied. */
export async function fetchImportProgress({ api, organisation }: Connected) {
  const { items } = await api.get(
    '/admin/imports',
    { orgId: organisation.id },
    z.object({ items: z.array(importRun) }),
  )
  const run = items.find(({ state }) => state === 'applying')
  return run ? run.slicesApplied / Math.max(1, run.sliceCount) : null
}

export async function saveWorkbook(
  { api, organisation }: Connected,
  url: string,
  params: object,
  name: string,
) {
  const request = {
    url,
    params: { ...params, orgId: organisation.id },
    responseType: 'arraybuffer',
    timeout: LONG_WAIT_MS,
  } as const
  const bytes = await api.call(request, z.custom<ArrayBuffer>())
  await shareFile({ name: `${name}.xlsx`, mimeType: XLSX_TYPE, content: new Uint8Array(bytes) })
}
