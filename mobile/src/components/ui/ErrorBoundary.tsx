import * as React from 'react'
import { View } from 'react-native'

import { i18n } from '../../i18n/i18n'
import { EmptyView } from './EmptyView'

type Props = { onReset?: () => void; children: React.ReactNode }

export class ErrorBoundary extends React.Component<Props, { crashed: boolean }> {
  override state = { crashed: false }

  static getDerivedStateFromError() {
    return { crashed: true }
  }

  private readonly handleReset = () => {
    this.props.onReset?.()
    this.setState({ crashed: false })
  }

  override render() {
    if (!this.state.crashed) return this.props.children
    return (
      <View className="flex-1 bg-page">
        <EmptyView
          icon="construct-outline"
          title={i18n.t('crashed.title')}
          text={i18n.t('crashed.text')}
          action={{ label: i18n.t('crashed.action'), onPress: this.handleReset }}
        />
      </View>
    )
  }
}
