/** First come, first served, but readers that follow each other go in together. */
export class Turns {
  private lastWrite = Promise.resolve()
  private lastOfAll = Promise.resolve()

  /** Waits for a turn, and returns how to end it. */
  async take(kind: 'read' | 'write'): Promise<() => void> {
    let end = () => {}
    const ended = new Promise<void>((resolve) => (end = resolve))
    const earlier = kind === 'read' ? this.lastWrite : this.lastOfAll
    this.lastOfAll = this.lastOfAll.then(() => ended)
    if (kind === 'write') this.lastWrite = ended
    await earlier
    return end
  }
}
