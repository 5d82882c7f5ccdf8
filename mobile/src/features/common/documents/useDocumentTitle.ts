import type { DocumentType } from '@sales/domain/protocol/documents'
import { useTranslation } from 'react-i18next'

type Titled = {
  type: DocumentType | 'presale'
  /** A summary's type is always "order", so it tells a pre-sale by this. */
  orderType?: 'order' | 'presale' | null
  backOfficeNumber: string | null
}

/** Words a document's kind and number, such as "Pre-sale TD-01647". */
export function useDocumentTitle() {
  const { t } = useTranslation()
  return ({ type, orderType, backOfficeNumber }: Titled) =>
    `${t(`documentType.${orderType ?? type}`)} ${backOfficeNumber ?? ''}`.trim()
}
