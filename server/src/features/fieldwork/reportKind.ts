import type { Answer, Question } from '@sales/domain/entities/fieldwork'
import { invalidAt, Refusal } from '@sales/domain/protocol/refusal'
import {
  countedLinesIn,
  findAnswerProblems,
  photoIdsOf,
  type AnswerProblem,
} from '@sales/domain/rules/survey'
import type { OrgWriter } from '../../storage/orgWriter'
import { requireEverHeld, type DocumentKind, type Upload } from '../documents/kind'
import { requireKnownProducts } from './knownProducts'
import { claimPhotos } from './photos'
import { editionsOf } from './templates'

const FAULTS = {
  wrong_kind: 'This value does not suit the kind of question',
  unknown_question: 'The template has no such question',
  repeated: 'This question is answered twice',
}

function answerRefusal({ questionId, fault }: AnswerProblem, answers: readonly Answer[]) {
  if (fault === 'missing') {
    const message = `The required question ${questionId} has no answer`
    return new Refusal('answers_required', message, { questionId })
  }
  const index = answers.map((answer) => answer.questionId).lastIndexOf(questionId)
  return invalidAt(['answers', index], FAULTS[fault])
}

/** The edition that the report names; else the one in force when it was posted, if that fits. */
async function findEdition(org: OrgWriter, { body, judgedAt }: Upload<'outlet-report'>) {
  const editions = await editionsOf(org, body.templateId).execute()
  const named = editions.find(({ edition }) => edition === body.templateEdition)
  const inForce = editions.find(({ savedAt }) => savedAt <= judgedAt)
  const fits = inForce && findAnswerProblems(inForce.questions, body.answers).length === 0
  const edition = named ?? (fits ? inForce : editions[0])
  if (!edition) throw invalidAt(['templateId'], 'No such template')
  return edition
}

/** Counted lines get their products' names, which a supervisor needs after a product is deleted. */
async function labelCounts(org: OrgWriter, questions: Question[], answers: Answer[]) {
  const counts = new Set(questions.filter(({ kind }) => kind === 'stockCount').map(({ id }) => id))
  const labelled: Answer[] = []
  for (const [index, answer] of answers.entries()) {
    if (!counts.has(answer.questionId)) {
      labelled.push(answer)
      continue
    }
    const lines = countedLinesIn(answer.value)
    const products = await requireKnownProducts(org, lines, ['answers', index, 'value'])
    const value = lines.map((line) => {
      const { name, unit } = products.get(line.productId) ?? line
      return { ...line, name, unit }
    })
    labelled.push({ ...answer, value })
  }
  return labelled
}

export const reportKind: DocumentKind<'outlet-report'> = {
  async examine(org, upload) {
    const { author, body } = upload
    await requireEverHeld(org, author, 'customers', body.customerId)
    const { edition, name, questions } = await findEdition(org, upload)
    const [problem] = findAnswerProblems(questions, body.answers)
    if (problem) throw answerRefusal(problem, body.answers)
    const photoIds = photoIdsOf(questions, body.answers)
    await claimPhotos(org, author.id, photoIds, { entity: 'outletReports', id: body.id })

    const copy = { templateEdition: edition, templateName: name, questions, photoIds }
    const answers = await labelCounts(org, questions, body.answers)
    return { fields: { ...copy, customerId: body.customerId, answers }, forBackOffice: copy }
  },
}
