import * as React from 'react'

/** Keeps what a form was opened with, so that losing the signal does not close the form. */
export function useFirstAnswer<Data>(data: Data | undefined): Data | undefined {
  const [first, setFirst] = React.useState(data)
  if (first === undefined && data !== undefined) setFirst(data)
  return first
}
