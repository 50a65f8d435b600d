import { readData } from "@sutura/api/client";
import type { operations } from "@sutura/api/schema.gen";
import { useMutation } from "@tanstack/react-query";
import { Download, FileSpreadsheet, FileText } from "lucide-react";
import { Button } from "@/components/ui/button";
import { Menu, MenuItem } from "@/components/ui/menu";
import { transferClient } from "@/lib/api/client";
import { saveFile } from "@/lib/api/files";
import { useToday } from "./use-today";

type ExportQuery = operations["export_logbook"]["parameters"]["query"];

interface ExportMenuProps {
  filters: Omit<ExportQuery, "format">;
}

export function ExportMenu({ filters }: ExportMenuProps) {
  const today = useToday();
  const exportCases = useMutation({
    async mutationFn(format: ExportQuery["format"]) {
      const file = await readData(
        transferClient.GET("/logbook/export", {
          params: { query: { ...filters, format } },
          parseAs: "blob",
        })
      );
      saveFile(file, `sutura-logbook-${today}.${format}`);
    },
  });

  return (
    <Menu
      trigger={
        <Button
          icon={Download}
          isLoading={exportCases.isPending}
          variant="secondary"
        >
          Export
        </Button>
      }
    >
      <p className="px-3 py-1.5 text-muted-foreground text-xs">
        {Object.values(filters).some(Boolean)
          ? "Only the cases in this view"
          : "Your whole logbook"}
      </p>
      <MenuItem
        icon={FileSpreadsheet}
        onSelect={() => exportCases.mutate("xlsx")}
      >
        Excel (XLSX)
      </MenuItem>
      <MenuItem icon={FileText} onSelect={() => exportCases.mutate("csv")}>
        CSV
      </MenuItem>
    </Menu>
  );
}
