import type { LinkProps } from "@tanstack/react-router";
import {
  Award,
  ChartNoAxesColumn,
  Clipboard,
  FileText,
  Flag,
  LifeBuoy,
  List,
  type LucideIcon,
  Scale,
  Shield,
  SquareCheckBig,
  Upload,
  Users,
  Video,
} from "lucide-react";
import type { ComponentType } from "react";
import { ReviewsBadge } from "@/features/case-reviews/reviews-badge";
import { ReportsBadge } from "@/features/moderation/reports-badge";
import { SupportBadge } from "@/features/support/support-badge";
import { VerificationsBadge } from "@/features/verification/verifications-badge";
import type { CurrentUser } from "@/lib/auth/current-user";

export interface NavigationEntry {
  Badge?: ComponentType;
  icon: LucideIcon;
  label: string;
  to: LinkProps["to"];
}

interface NavigationSection {
  entries: NavigationEntry[];
  isVisible: (user: CurrentUser) => boolean;
  title: string;
}

export const NAVIGATION_SECTIONS: NavigationSection[] = [
  {
    title: "Logbook",
    isVisible: (user) => user.isVerified,
    entries: [
      { to: "/", label: "Overview", icon: ChartNoAxesColumn },
      { to: "/cases", label: "Cases", icon: Clipboard },
      {
        to: "/reviews",
        label: "Reviews",
        icon: SquareCheckBig,
        Badge: ReviewsBadge,
      },
      { to: "/sessions", label: "Sessions", icon: Video },
      { to: "/import", label: "Import", icon: Upload },
      { to: "/reports", label: "Reports", icon: FileText },
    ],
  },
  {
    title: "Member",
    isVisible: (user) => !(user.isVerified || user.isStaff),
    entries: [
      { to: "/", label: "Overview", icon: ChartNoAxesColumn },
      { to: "/sessions", label: "Sessions", icon: Video },
    ],
  },
  {
    title: "Staff console",
    isVisible: (user) => user.isStaff,
    entries: [
      {
        to: "/staff/verifications",
        label: "Verifications",
        icon: Shield,
        Badge: VerificationsBadge,
      },
      {
        to: "/staff/reports",
        label: "Reports",
        icon: Flag,
        Badge: ReportsBadge,
      },
      {
        to: "/staff/support",
        label: "Support",
        icon: LifeBuoy,
        Badge: SupportBadge,
      },
      { to: "/staff/organizations", label: "Organizations", icon: Award },
      { to: "/staff/members", label: "Members", icon: Users },
      { to: "/staff/legal-holds", label: "Legal holds", icon: Scale },
      { to: "/staff/audit-log", label: "Audit log", icon: List },
    ],
  },
];
