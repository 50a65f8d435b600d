import { createCheckedSubmitter } from "@sutura/domain/submit-checked-texts";
import { warnAboutIdentifiers } from "./identifier-warning";

export const submitCheckedTexts = createCheckedSubmitter(warnAboutIdentifiers);
