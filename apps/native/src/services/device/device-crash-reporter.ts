import {
  type Breadcrumb,
  captureException,
  type ErrorEvent,
  type Exception,
  init,
} from "@sentry/react-native";
import Constants from "expo-constants";
import { modelName } from "expo-device";
import { Platform } from "react-native";
import type { CrashReporter } from "../crash-reporter";

const BUNDLE_FILE_PATTERN =
  /^app:\/\/\/(main\.jsbundle|index\.android\.bundle)$/;

function keepAllowedBreadcrumbFields({
  type,
  category,
  level,
  timestamp,
  data,
}: Breadcrumb): Breadcrumb {
  return {
    type,
    category,
    level,
    timestamp,
    data: { method: data?.method, status_code: data?.status_code },
  };
}

/** Drops the message, and the function names that a message of several lines can be parsed as. Source maps restore those. */
function keepAllowedExceptionFields({
  type,
  mechanism,
  stacktrace,
}: Exception): Exception {
  const frames = stacktrace?.frames
    ?.filter(({ filename }) => BUNDLE_FILE_PATTERN.test(filename ?? ""))
    .map(({ filename, lineno, colno, in_app }) => ({
      filename,
      lineno,
      colno,
      in_app,
    }));
  return {
    type,
    mechanism: mechanism && {
      type: mechanism.type,
      handled: mechanism.handled,
    },
    stacktrace: { frames },
  };
}

function keepAllowedEventFields(event: ErrorEvent): ErrorEvent {
  const {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    environment,
    sdk,
    debug_meta,
  } = event;
  return {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    environment,
    sdk,
    debug_meta,
    tags: { os: `${Platform.OS} ${Platform.Version}`, device: modelName },
    exception: {
      values: event.exception?.values?.map(keepAllowedExceptionFields),
    },
    breadcrumbs: event.breadcrumbs?.map(keepAllowedBreadcrumbFields),
  };
}

export function startCrashReporting(dsn: string | undefined): void {
  if (!dsn) {
    return;
  }
  init({
    dsn,
    release: `sutura@${Constants.expoConfig?.version}`,
    // The native SDKs send events of their own, which would bypass beforeSend.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    beforeBreadcrumb: keepAllowedBreadcrumbFields,
    beforeSend: keepAllowedEventFields,
  });
}

export const deviceCrashReporter: CrashReporter = {
  reportError(error) {
    captureException(error);
  },
};
