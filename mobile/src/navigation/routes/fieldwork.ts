import { TemplateEditorScreen } from '../../features/admin/templates/TemplateEditorScreen'
import { TemplatesScreen } from '../../features/admin/templates/TemplatesScreen'
import { ReportEditorScreen } from '../../features/agent/reports/ReportEditorScreen'
import { PrinterScreen } from '../../features/common/printer/PrinterScreen'
import { ReportsScreen } from '../../features/common/reports/ReportsScreen'
import { ReturnEditorScreen } from '../../features/common/returns/ReturnEditorScreen'
import { countReportsToReview } from '../../storage/queries/reports'
import type { Routes } from '../types'

declare global {
  interface AppRoutes {
    Printer: undefined
    Reports: undefined
    Templates: undefined
    TemplateEditor: { id: string }
    ReturnEditor: { id: string } | { customerId: string; orderId?: string }
    ReportEditor: { id: string } | { customerId: string }
  }
}

export const fieldworkRoutes: Routes = {
  Printer: { screen: PrinterScreen, ability: 'takePayments' },
  Reports: {
    screen: ReportsScreen,
    ability: 'manageTeam',
    list: true,
    count: countReportsToReview,
  },
  Templates: { screen: TemplatesScreen, ability: 'administer', list: true },
  TemplateEditor: { screen: TemplateEditorScreen, ability: 'administer' },
  ReturnEditor: { screen: ReturnEditorScreen, ability: 'takeReturns' },
  ReportEditor: { screen: ReportEditorScreen, ability: 'fileReports' },
}
