import { AppText } from './AppText'

type Props = { text: string }

export function FieldLabel({ text }: Props) {
  return (
    <AppText variant="label" weight="semibold" tone="body">
      {text}
    </AppText>
  )
}
