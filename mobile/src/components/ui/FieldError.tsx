import { AppText } from './AppText'

type Props = { text: string | undefined }

export function FieldError({ text }: Props) {
  if (!text) return null
  return (
    <AppText role="alert" variant="label" tone="error">
      {text}
    </AppText>
  )
}
