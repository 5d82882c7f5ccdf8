import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { shadows } from '../../theme/shadows'
import { AppButton } from './AppButton'
import { AppText } from './AppText'
import { answerQuestion, useQuestions } from './confirm'
import { Scrim } from './Scrim'
import { TintedIcon } from './TintedIcon'

export function QuestionDialog() {
  const { t } = useTranslation()
  const question = useQuestions((state) => state.queue[0])
  if (!question) return null

  const { title, text, confirmLabel, cancelLabel, destructive, icon } = question
  return (
    <Scrim label={title} centred onClose={() => answerQuestion(false)}>
      <View
        className="max-h-full w-full max-w-sm gap-5 rounded-3xl bg-white p-6"
        style={shadows.dialog}
      >
        <ScrollView contentContainerStyle={{ alignItems: 'center', gap: 8 }}>
          <TintedIcon
            name={icon ?? (destructive ? 'warning' : 'help-circle')}
            hue={destructive ? 'error' : 'progress'}
            size={64}
            shape="circle"
          />
          <AppText role="heading" variant="title" className="mt-2 text-center">
            {title}
          </AppText>
          {!!text && (
            <AppText variant="large" tone="muted" className="text-center">
              {text}
            </AppText>
          )}
        </ScrollView>
        <View className="flex-row flex-wrap-reverse gap-3">
          {cancelLabel !== null && (
            <AppButton
              kind="secondary"
              label={cancelLabel ?? t('cancel')}
              onPress={() => answerQuestion(false)}
              className="max-w-full grow"
            />
          )}
          <AppButton
            label={confirmLabel ?? t('confirm')}
            onPress={() => answerQuestion(true)}
            className="max-w-full grow"
          />
        </View>
      </View>
    </Scrim>
  )
}
