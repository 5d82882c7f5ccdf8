import { customerDetailFields } from '../entities/customers'
import { documentBody } from './documentBody'
import { inputShape } from './inputShape'

export const customerBody = documentBody.extend(inputShape(customerDetailFields))
