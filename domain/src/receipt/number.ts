/**
 * A payment's short number comes from its id, so the phone has it offline and every device agrees
 * on it. It stays beside the back office's number, which lets a reprint be matched to the original.
 */
export function receiptNumber(payment: { id: string; backOfficeNumber: string | null }): string {
  const short = `${payment.id.slice(0, 4)}-${payment.id.slice(4, 8)}`.toUpperCase()
  return payment.backOfficeNumber ? `${payment.backOfficeNumber} (${short})` : short
}
