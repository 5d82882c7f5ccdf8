import { startCompany } from './company'

/** The sample company, whose admin can `send` a file. */
export async function startImporting(settings = {}) {
  const company = await startCompany({ settings })
  function send(kind, content, query = '') {
    const form = new FormData()
    form.append('file', new Blob([content]), 'file')
    return company.admin.post(`/admin/imports/${kind}?orgId=${company.orgId}${query}`, form)
  }
  return { ...company, send }
}
