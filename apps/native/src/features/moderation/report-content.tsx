import { REPORT_TARGET_NAMES } from "@sutura/domain/reports";
import { IconTile } from "@/components/ui/icon-tile";
import { presentSheet } from "@/components/ui/sheet";
import { ReportForm, type ReportTarget } from "./report-form";

export async function reportContent(target: ReportTarget): Promise<void> {
  await presentSheet({
    title: `Report ${REPORT_TARGET_NAMES[target.targetType]}`,
    emblem: <IconTile icon="flag" tone="accent" />,
    renderContent: (close) => <ReportForm onSent={close} target={target} />,
  });
}
