import { Refusal } from '@sales/domain/protocol/refusal'
import {
  loginReply,
  profile as profileShape,
  SERVER_RESTORED,
  signInReply,
  tokenPair,
  type Profile,
  type TokenPair,
} from '@sales/domain/protocol/session'
import { z } from 'zod'
import { createStore } from 'zustand/vanilla'

import type { LocalFile } from '../../storage/localFile'
import type { Preferences } from '../../storage/preferences'
import { Shelf } from '../../storage/shelf'
import { anyReply, ServerClient } from '../api/serverClient'
import type { PhoneFeature } from '../sync/phoneFeature'
import { doubtOwnDocuments } from '../sync/resend'
import { serial } from '../sync/serial'
import { SyncEngine } from '../sync/syncEngine'

export interface Device {
  file: LocalFile
  preferences: Preferences
  vault: {
    read(key: string): Promise<string | null>
    write(key: string, value: string): Promise<void>
    remove(key: string): Promise<void>
  }
  identity(): Promise<{ deviceId: string; deviceName: string }>
  now(): Date
  newId(): string
}

export interface SessionOptions {
  features: readonly PhoneFeature[]
  /** Where set, as in a browser, the address cannot be changed. */
  presetServerUrl?: string
  /** Leaves timers and sockets off, so that a test or benchmark decides when to sync. */
  manual?: boolean
  pageSize?: number
}

export interface SessionState {
  serverUrl: string | null
  /** Null when signed out. */
  profile: Profile | null
  /** The organisation on screen; null until one is chosen. */
  engine: SyncEngine | null
  /** The code of the refusal that ended the last session. */
  endedBy: string | null
}

const TOKENS = 'tokens'
const saved = z.object({ profile: profileShape, orgId: z.string().nullable() })
type Saved = z.output<typeof saved>

/** Who is signed in and where. It needs no signal to open, and only a refusal ends it unasked. */
export class Session {
  readonly state = createStore<SessionState>(() => ({
    serverUrl: null,
    profile: null,
    engine: null,
    endedBy: null,
  }))
  private tokens: TokenPair | null = null
  private wanted: Saved | null = null
  private api: ServerClient | null = null
  private engines: SyncEngine[] = []
  private readonly arranging = serial(() => this.arrange())
  private readonly profileCheck = serial(() => this.checkProfile())

  private constructor(
    readonly device: Device,
    private readonly options: SessionOptions,
  ) {}

  /** Fails if the vault cannot be read, rather than take that for a sign-out. */
  static async open(device: Device, options: SessionOptions): Promise<Session> {
    const session = new Session(device, options)
    const { preferences, vault } = device
    const serverUrl = options.presetServerUrl ?? (await preferences.read('server', z.string()))
    session.state.setState({ serverUrl })
    session.tokens =
      tokenPair.safeParse(JSON.parse((await vault.read(TOKENS)) ?? 'null')).data ?? null
    session.wanted = session.tokens && (await preferences.read('session', saved))
    await session.arranging.run()
    if (!options.manual) void session.refreshProfile()
    return session
  }

  /** Takes an address that `readServerAddress` gave, and only while signed out. */
  async useServer(serverUrl: string) {
    if (this.wanted || this.options.presetServerUrl) return
    await this.device.preferences.write('server', serverUrl)
    this.state.setState({ serverUrl })
  }

  /** Returns the pending token that `confirmCode` needs. */
  async requestCode(login: string, password: string): Promise<string> {
    const api = new ServerClient(this.serverUrl)
    return (await api.post('/auth/login', { login, password }, loginReply)).pendingToken
  }

  async confirmCode(pendingToken: string, code: string) {
    const body = { pendingToken, code, ...(await this.device.identity()) }
    const reply = await new ServerClient(this.serverUrl).post('/auth/code', body, signInReply)
    const { accessToken, refreshToken, ...profile } = reply
    await this.keepTokens({ accessToken, refreshToken })
    this.state.setState({ endedBy: null })
    const [only, another] = profile.organisations
    await this.want({ profile, orgId: only && !another ? only.id : null })
  }

  /** Null goes back to the picker. Each organisation keeps its own data and drafts. */
  async chooseOrganisation(orgId: string | null) {
    if (this.wanted) await this.want({ ...this.wanted, orgId })
  }

  /** Synced data is wiped; drafts and queued work stay for their author's next sign-in. */
  async signOut(endedBy: string | null = null) {
    const { tokens } = this
    if (!tokens) return
    this.tokens = null
    this.state.setState({ endedBy })
    await this.want(null)
    await this.device.vault.remove(TOKENS)
    if (endedBy) return
    const parting = {
      current: () => tokens,
      replace: async (next: TokenPair) => void Object.assign(tokens, next),
      refused() {},
    }
    new ServerClient(this.serverUrl, parting).post('/auth/logout', {}, anyReply).catch(() => {})
  }

  /** Learns of a new role, organisation or setting. Without a signal it changes nothing. */
  refreshProfile(): Promise<void> {
    return this.profileCheck.run()
  }

  wake() {
    for (const engine of this.engines) engine.wake()
  }

  /** One round for a background task, which has no time for sockets. */
  async syncOnce() {
    for (const engine of this.engines) await engine.upload()
    await this.state.getState().engine?.pull()
  }

  /** Stops all work and keeps the session, as closing the app does. */
  async close() {
    await this.arranging.settled()
    this.api?.close()
    await this.profileCheck.settled()
    await this.arranging.settled()
    await this.stopEngines()
  }

  private get serverUrl(): string {
    return this.state.getState().serverUrl ?? ''
  }

  private async keepTokens(tokens: TokenPair) {
    await this.device.vault.write(TOKENS, JSON.stringify(tokens))
    this.tokens = tokens
  }

  /** The wipe must not take the only copy of a document that a restored server has lost. */
  private async endOnRefusal({ code, details }: Refusal) {
    if (details?.reason === SERVER_RESTORED) {
      for (const { connected } of [...this.engines]) await doubtOwnDocuments(connected)
    }
    await this.signOut(code)
  }

  private async checkProfile() {
    try {
      const profile = await this.api?.get('/auth/me', {}, profileShape)
      const { wanted } = this
      if (profile?.user.id !== wanted?.profile.user.id || !profile || !wanted) return
      const comparable = (candidate: Profile) => JSON.stringify(profileShape.parse(candidate))
      if (comparable(profile) !== comparable(wanted.profile))
        await this.want({ ...wanted, profile })
    } catch (error) {
      if (error instanceof Refusal && error.code === 'subscription_inactive') {
        await this.signOut(error.code)
      }
    }
  }

  private async want(wanted: Saved | null) {
    this.wanted = wanted
    await this.device.preferences.write('session', wanted)
    await this.arranging.run()
  }

  private async stopEngines() {
    await Promise.all(this.engines.splice(0).map((engine) => engine.stop()))
  }

  /** Brings the engines and the local data in line with who is wanted. */
  private async arrange() {
    const { wanted, device } = this
    const { file, preferences, now, newId } = device
    if (!wanted) {
      this.state.setState({ profile: null, engine: null })
      this.api?.close()
      this.api = null
    }
    await this.stopEngines()
    const me = wanted?.profile.user
    for (const owner of await Shelf.ownersIn(file)) {
      if (owner.userId === me?.id && me.orgIds.includes(owner.orgId)) continue
      await (await Shelf.open(file, preferences, owner)).wipeSyncedData()
    }
    if (!wanted || !me) return

    // It outlives the engines, so that a screen's request is not cut off by a changed setting.
    const api = (this.api ??= new ServerClient(this.serverUrl, {
      current: () => this.tokens,
      replace: async (tokens) => void (this.tokens && (await this.keepTokens(tokens))),
      refused: (refusal) => void this.endOnRefusal(refusal),
    }))
    const options = { ...this.options, onAccessChanged: () => void this.refreshProfile() }
    const { profile, orgId } = wanted
    for (const organisation of profile.organisations.filter((org) => org.subscriptionActive)) {
      const shelf = await Shelf.open(file, preferences, { userId: me.id, orgId: organisation.id })
      this.engines.push(
        new SyncEngine(shelf, { me, organisation, api, preferences, now, newId }, options),
      )
    }
    const engine = this.engines.find(({ connected }) => connected.organisation.id === orgId) ?? null
    this.state.setState({ profile, engine })
    if (this.options.manual) return
    for (const each of this.engines) each.start(each === engine ? 'live' : 'uploading')
  }
}
