import { ANSWER_VALUES, type Answer, type CountedLine, type Question } from '../entities/fieldwork'
import type { Row } from '../entities/registry'
import { parseMarkCode } from './marking'
import { parseTypedNumber, sumQuantities } from './money'

export interface AnswerProblem {
  questionId: string
  fault: 'missing' | 'wrong_kind' | 'unknown_question' | 'repeated'
}

/** No and 0 are answers; blank text and an empty list are not. */
export function isAnswered(value: Answer['value'] | undefined): boolean {
  if (typeof value === 'string') return value.trim() !== ''
  return Array.isArray(value) ? value.length > 0 : value !== null && value !== undefined
}

export const answerTo = (answers: readonly Answer[], id: string): Answer['value'] =>
  answers.find(({ questionId }) => questionId === id)?.value ?? null

export function withAnswer(answers: readonly Answer[], given: Answer): Answer[] {
  const others = answers.filter(({ questionId }) => questionId !== given.questionId)
  return given.value === null ? others : [...others, given]
}

/** A lone photo id counts as a list of one. */
export const photosIn = (value: Answer['value']): string[] =>
  ANSWER_VALUES.photo.safeParse([value].flat()).data ?? []

export const countedLinesIn = (value: Answer['value']): CountedLine[] =>
  ANSWER_VALUES.stockCount.safeParse(value).data ?? []

function fits({ kind }: Question, value: Answer['value']): boolean {
  if (kind === 'photo') return photosIn(value).length > 0
  return ANSWER_VALUES[kind].safeParse(value).success
}

export function findAnswerProblems(
  questions: readonly Question[],
  answers: readonly Answer[],
): AnswerProblem[] {
  const problems: AnswerProblem[] = []
  for (const question of questions) {
    const value = answerTo(answers, question.id)
    if (isAnswered(value) ? !fits(question, value) : question.required) {
      problems.push({
        questionId: question.id,
        fault: isAnswered(value) ? 'wrong_kind' : 'missing',
      })
    }
  }
  const asked = new Set(questions.map(({ id }) => id))
  const seen = new Set<string>()
  for (const { questionId } of answers) {
    if (!asked.has(questionId)) problems.push({ questionId, fault: 'unknown_question' })
    else if (seen.has(questionId)) problems.push({ questionId, fault: 'repeated' })
    seen.add(questionId)
  }
  return problems
}

export function photoIdsOf(questions: readonly Question[], answers: readonly Answer[]): string[] {
  const asked = questions.filter(({ kind }) => kind === 'photo')
  return [...new Set(asked.flatMap(({ id }) => photosIn(answerTo(answers, id))))]
}

/** A freezer's temperature is below zero. Text that is no number is kept, to be shown as wrong. */
export function readTypedAnswer(typed: string): Answer['value'] {
  const text = typed.trim()
  if (text === '') return null
  const digits = text.replace(/^[-−]/, '')
  const size = parseTypedNumber(digits)
  if (size === null) return typed
  return digits === text || size === 0 ? size : -size
}

/** Counts one more of a product. Null if `scanned` is a marked unit that is already counted. */
export function countOneMore(
  lines: readonly CountedLine[],
  { id, name, unit }: Pick<Row<'products'>, 'id' | 'name' | 'unit'>,
  scanned = '',
): CountedLine[] | null {
  const line = lines.find(({ productId }) => productId === id)
  const codes = line?.markCodes ?? []
  const mark = parseMarkCode(scanned)
  const isSameUnit = (code: string) => {
    const known = parseMarkCode(code)
    return mark.ok && known.ok && known.unit === mark.unit
  }
  if (codes.some(isSameUnit)) return null
  const counted = {
    productId: id,
    name,
    unit,
    qty: sumQuantities([line?.qty ?? 0, 1]),
    markCodes: mark.ok ? [...codes, mark.code] : line?.markCodes,
  }
  return line ? lines.map((each) => (each === line ? counted : each)) : [...lines, counted]
}
