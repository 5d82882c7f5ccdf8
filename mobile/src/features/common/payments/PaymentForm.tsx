import { PAYMENT_METHODS } from '@sales/domain/entities/workday'
import { parseTypedMoney, type Money } from '@sales/domain/rules/money'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { confirm } from '../../../components/ui/confirm'
import { NumberInput } from '../../../components/ui/NumberInput'
import { OptionRow } from '../../../components/ui/OptionRow'
import { Page } from '../../../components/ui/Page'
import { SelectField } from '../../../components/ui/SelectField'
import { TotalBar } from '../../../components/ui/TotalBar'
import { showFailure, useAction } from '../../../hooks/useAction'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { replaceWith } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { useWorkspace } from '../../../state/session'
import { postPayment, savePayment, type PaymentFields } from '../../../storage/commands/payments'
import { findPayer } from '../../../storage/queries/payments'
import { CustomerHeading } from '../customers/CustomerHeading'
import { EarlierRejection } from '../documents/EarlierRejection'
import { useDocumentTitle } from '../documents/useDocumentTitle'
import { METHOD_ICONS } from './methodIcons'

const NO_ORDER = 'none'
/** This many times what is owed is more often an extra digit or a lost comma than an advance. */
const LIKELY_SLIP = 5

function owedBy(
  payer: Awaited<ReturnType<typeof findPayer>> | undefined,
  orderId: string | null,
): Money {
  return payer?.orders.find(({ id }) => id === orderId)?.unpaid ?? payer?.customer?.debt ?? 0
}

export function PaymentForm({ initial }: { initial: PaymentFields }) {
  const { t } = useTranslation(['payments', 'common'])
  const format = useFormat()
  const workspace = useWorkspace()
  const titleOf = useDocumentTitle()
  const { id, customerId } = initial
  const [form, setForm] = React.useState({
    typed: initial.amount > 0 ? format.editableAmount(initial.amount) : '',
    method: initial.method,
    orderId: initial.orderId,
  })
  const [wasTried, setTried] = React.useState(false)
  const { data: payer } = useLiveQuery(findPayer, customerId, form.orderId)

  function fieldsOf({ typed, method, orderId }: typeof form): PaymentFields {
    return { id, customerId, method, orderId, amount: Math.max(0, parseTypedMoney(typed) ?? 0) }
  }
  function change(changes: Partial<typeof form>) {
    const next = { ...form, ...changes }
    setForm(next)
    savePayment(workspace, fieldsOf(next)).catch(showFailure)
  }
  const { amount } = fieldsOf(form)
  const debt = payer?.customer?.debt
  const order = payer?.orders.find((each) => each.id === form.orderId)
  const owed = owedBy(payer, form.orderId)

  async function isAmountMeant() {
    // Read afresh: a quick hand can press Post before the screen's own query has answered.
    const due = owedBy(await findPayer(workspace, customerId, form.orderId), form.orderId)
    if (due <= 0 || amount < due * LIKELY_SLIP) return true
    return confirm({
      title: t('checkAmount', { amount: format.money(amount) }),
      text: t('checkAmountText', { owed: format.money(due) }),
      confirmLabel: t('common:confirm'),
    })
  }
  const post = useAction(async () => {
    setTried(true)
    if (amount === 0) return
    if (!(await isAmountMeant())) return
    await postPayment(workspace, fieldsOf(form))
    replaceWith('Document', { type: 'payment', id })
  })

  const debtText = debt
    ? t(debt < 0 ? 'prepaid' : 'debt', { amount: format.money(Math.abs(debt)) })
    : null
  const orderOptions = (payer?.orders ?? []).map((each) => ({
    value: each.id,
    label: `${titleOf(each)} · ${format.shortDay(each.postedDay ?? each.deliveryDate)} · ${format.amount(each.value)}`,
  }))

  return (
    <Page
      bar={<ScreenBar title={t('common:documentType.payment')} />}
      footer={
        <TotalBar
          label={t(`common:paymentMethod.${form.method}`)}
          total={format.money(amount)}
          note={
            owed > 0 && amount > owed
              ? t('aboveOwed', { amount: format.money(amount - owed) })
              : undefined
          }
          noteTone="waiting"
        >
          <AppButton label={t('common:post')} busy={post.busy} onPress={post.run} />
        </TotalBar>
      }
    >
      <EarlierRejection draft={initial} />
      <CustomerHeading draft={initial} note={debtText} />
      <NumberInput
        label={t('common:amount')}
        suffix={format.currencySign}
        value={form.typed}
        onChangeText={(typed) => change({ typed })}
        autoFocus={initial.amount === 0}
        error={wasTried && amount === 0 ? t('badAmount') : undefined}
      />
      {owed > 0 && owed !== amount && (
        <AppButton
          small
          kind="secondary"
          label={t(order ? 'wholeOrder' : 'wholeDebt', { amount: format.money(owed) })}
          onPress={() => change({ typed: format.editableAmount(owed) })}
        />
      )}
      <View role="radiogroup" aria-label={t('method')} className="gap-2">
        {PAYMENT_METHODS.map((method) => (
          <OptionRow
            key={method}
            icon={METHOD_ICONS[method]}
            label={t(`common:paymentMethod.${method}`)}
            selected={form.method === method}
            onPress={() => change({ method })}
          />
        ))}
      </View>
      {(orderOptions.length > 0 || !!form.orderId) && (
        <SelectField
          label={t('forOrder')}
          value={form.orderId ?? NO_ORDER}
          options={[{ value: NO_ORDER, label: t('noOrder') }, ...orderOptions]}
          onChange={(value) => change({ orderId: value === NO_ORDER ? null : value })}
        />
      )}
    </Page>
  )
}
