import { Input, type InputProps } from './Input'

type Props = InputProps & { whole?: boolean }

/** Hands back the text as typed, comma or point, for the domain's parsers to judge. */
export function NumberInput({ whole = false, ...rest }: Props) {
  return (
    <Input
      inputMode={whole ? 'numeric' : 'decimal'}
      autoCorrect={false}
      selectTextOnFocus
      {...rest}
    />
  )
}
