import { Refusal } from '@sales/domain/protocol/refusal'
import type { PullReply } from '@sales/domain/protocol/sync'
import { retryWaitMs, SYNC_INTERVAL_MS } from '@sales/domain/rules/lifecycle'
import { z } from 'zod'
import { createStore } from 'zustand/vanilla'

import type { OutboxEntry } from '../../storage/outbox'
import type { Shelf } from '../../storage/shelf'
import { Unreachable } from '../api/unreachable'
import { SocketLink } from '../realtime/socketLink'
import { drainOutbox } from './drainOutbox'
import type { Connected, OutboxHandler, PhoneFeature } from './phoneFeature'
import { pullChanges } from './pull'
import { serial } from './serial'

export interface SyncStatus {
  online: boolean
  /** Set while a pull of several replies is under way. */
  progress: { done: number; total: number } | null
  /** Why the last pull failed, where it was not for want of a signal. */
  failure: unknown
}

export interface EngineOptions {
  features: readonly PhoneFeature[]
  pageSize?: number
  /** The user's role, organisations or their settings may have changed. */
  onAccessChanged(): void
}

const changeEvent = z.object({ entities: z.array(z.string()) }).catch({ entities: [] })

type Timer = ReturnType<typeof setTimeout> | undefined

/** Decides when one workspace uploads and pulls. None of its methods fails: `status` tells. */
export class SyncEngine {
  readonly status = createStore<SyncStatus>(() => ({ online: true, progress: null, failure: null }))
  readonly connected: Connected
  /** For the engine's own requests, which end when it stops. */
  private readonly own: Connected
  private readonly handlers: Record<string, OutboxHandler>
  private readonly uploads = serial(() => this.uploadOnce())
  private readonly pulls = serial(() => this.pullOnce())
  private readonly timers: { upload: Timer; pull: Timer } = { upload: undefined, pull: undefined }
  private readonly failures = { upload: 0, pull: 0 }
  private stops: (() => void)[] = []
  private ignoreWaits = false
  private isPulling = false
  private mode: 'idle' | 'uploading' | 'live' | 'stopped' = 'idle'

  constructor(
    readonly shelf: Shelf,
    base: Omit<Connected, 'db' | 'socket'>,
    private readonly options: EngineOptions,
  ) {
    const socket = new SocketLink(base.api, base.organisation.id, {
      onConnect: () => void this.syncNow(),
      onLost: () => this.noteOffline(),
      onTurnedAway: options.onAccessChanged,
    })
    socket.on('sync:changed', changeEvent, ({ entities }) => {
      // A pull under way may store an older state over what the socket has brought.
      const isHeard = !this.isPulling && options.features.some(({ hearsOf }) => hearsOf?.(entities))
      if (!isHeard) void this.pull()
    })
    this.connected = { ...base, db: shelf.db, socket }
    this.own = { ...this.connected, api: base.api.branch() }
    this.handlers = Object.assign({}, ...options.features.map(({ outbox }) => outbox))
  }

  /** An organisation that is not on screen only sends what is queued in it. */
  start(mode: 'uploading' | 'live') {
    this.mode = mode
    this.stops = [
      this.shelf.watch(
        (db) =>
          db.selectFrom('outbox').select('position').where('failures', '=', 0).limit(1).execute(),
        (untried) => untried.length > 0 && void this.uploads.run(),
        (error) => this.noteFailure(error),
      ),
    ]
    if (mode === 'live') {
      this.stops.push(
        ...this.options.features.flatMap(
          ({ start }) => start?.(this.connected, () => void this.pull()) ?? [],
        ),
      )
    }
    this.wake()
  }

  /** The signal is back or the app was opened: everything is tried at once. */
  wake() {
    if (this.mode === 'live') this.connected.socket.open()
    void (this.mode === 'live' ? this.syncNow() : this.upload())
  }

  /** Uploads first, so that the pull brings the answers. */
  async syncNow() {
    await this.upload()
    await this.pull()
  }

  /** Tries everything queued now, whatever wait was running. */
  upload(): Promise<void> {
    this.ignoreWaits = true
    return this.uploads.run()
  }

  pull(): Promise<void> {
    return this.pulls.run()
  }

  noteOffline() {
    this.status.setState({ online: false })
  }

  /** Once this resolves, the engine writes nothing more. */
  async stop() {
    this.mode = 'stopped'
    this.own.api.close()
    this.connected.socket.close()
    for (const stop of this.stops) stop()
    await Promise.all([this.uploads.settled(), this.pulls.settled()])
    for (const timer of Object.values(this.timers)) clearTimeout(timer)
  }

  private schedule(task: 'upload' | 'pull', waitMs: number | null) {
    clearTimeout(this.timers[task])
    if (waitMs === null || this.mode === 'idle' || this.mode === 'stopped') return
    this.timers[task] = setTimeout(
      () => void (task === 'pull' ? this.pulls : this.uploads).run(),
      waitMs,
    )
  }

  private async uploadOnce() {
    if (this.mode === 'stopped') return
    const { ignoreWaits } = this
    this.ignoreWaits = false
    try {
      const { gone, nextRetryAt } = await drainOutbox(this.own, this.handlers, ignoreWaits)
      this.failures.upload = 0
      const now = this.connected.now().getTime()
      this.schedule('upload', nextRetryAt ? Date.parse(nextRetryAt) - now : null)
      const isReported = ({ kind }: OutboxEntry) =>
        this.connected.socket.connected && this.handlers[kind]?.isReportedBySocket
      if (this.mode === 'live' && !gone.every(isReported)) void this.pull()
    } catch (error) {
      this.noteFailure(error)
      this.schedule('upload', retryWaitMs(++this.failures.upload))
    }
  }

  private async pullOnce() {
    if (this.mode === 'stopped') return
    this.isPulling = true
    try {
      const reply = await pullChanges(this.own, this.own.api, {
        pageSize: this.options.pageSize,
        onProgress: (progress) => this.status.setState({ online: true, progress }),
      })
      for (const { afterPull } of this.options.features) await afterPull?.(this.own)
      this.failures.pull = 0
      this.status.setState({ online: true, progress: null, failure: null })
      this.schedule('pull', SYNC_INTERVAL_MS)
      if (this.differsFrom(reply)) this.options.onAccessChanged()
    } catch (error) {
      this.status.setState({ progress: null })
      this.noteFailure(error)
      this.schedule('pull', retryWaitMs(++this.failures.pull))
    } finally {
      this.isPulling = false
    }
  }

  private differsFrom({ user, organisation }: PullReply): boolean {
    const differs = (known: object, fresh: object) =>
      Object.entries(fresh).some(([key, value]) => Object(known)[key] !== value)
    return differs(this.connected.me, user) || differs(this.connected.organisation, organisation)
  }

  private noteFailure(error: unknown) {
    if (this.mode === 'stopped') return
    if (error instanceof Unreachable) return this.noteOffline()
    this.status.setState({ failure: error })
    if (error instanceof Refusal && error.concernsOrganisation) this.options.onAccessChanged()
  }
}
