import { CaseDetailScreen } from "./case-detail-screen";
import { EditCaseScreen, NewCaseScreen } from "./case-editor-screens";

export const CASE_SCREENS = {
  CaseEditor: { screen: NewCaseScreen, linking: "cases/new" },
  CaseDetail: { screen: CaseDetailScreen, linking: "cases/:caseId" },
  EditCase: { screen: EditCaseScreen, linking: "cases/:caseId/edit" },
};
