import { REPORT_TARGET_NAMES } from "@sutura/domain/reports";
import { presentSheet } from "@/components/ui/sheet";
import { ReportForm, type ReportTarget } from "./report-form";

export async function reportContent(target: ReportTarget): Promise<void> {
  await presentSheet({
    title: `Report ${REPORT_TARGET_NAMES[target.targetType]}`,
    renderContent: (close) => <ReportForm onSent={close} target={target} />,
  });
}
