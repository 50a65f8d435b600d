export interface LegalDocument {
  sections: { heading: string; text: string }[];
  summary: string;
  title: string;
}

export const TERMS_OF_USE: LegalDocument = {
  title: "Terms of use",
  summary: "What we ask of everyone who takes part.",
  sections: [
    {
      heading: "Your account",
      text: "You must be an adult, use your real name and keep your password to yourself. Ask for verification only with credentials that are yours and current.",
    },
    {
      heading: "Patients come first",
      text: "Never share a patient’s name, birth date, record number, face or anything else that could identify them. Share clinical photos or live video only with the patient’s consent, and only where your hospital and your law allow it.",
    },
    {
      heading: "Advice between colleagues",
      text: "Sutura is for education and peer support. It is not an emergency service or a medical record. The treating clinician stays responsible for every decision.",
    },
    {
      heading: "Respect",
      text: "Harassment, hate, spam, impersonation and other objectionable content are not tolerated. You can report content and block people. Staff may hide content, revoke verification or suspend an account.",
    },
    {
      heading: "Your content",
      text: "What you write and upload stays yours. You let us store it and show it to the people you share it with. Share only what you have the right to share.",
    },
    {
      heading: "Leaving",
      text: "You can delete your account from the Menu at any time.",
    },
  ],
};

export const PRIVACY_NOTICE: LegalDocument = {
  title: "Privacy notice",
  summary: "What we keep, who can see it, and your choices.",
  sections: [
    {
      heading: "What we keep",
      text: "Your email, profile, posts, messages, sessions, cases and support tickets, any licence details that you send for verification, and the devices that you are signed in on. We use them only to run Sutura. We show no advertising and sell no data.",
    },
    {
      heading: "Who can see it",
      text: "Members see your profile and your posts. A private group is seen by its members, a chat by the people in it, and a case by you and a reviewer whom you choose. Staff see verification requests, support tickets and content that was reported. They cannot open your cases or your other messages.",
    },
    {
      heading: "How it is protected",
      text: "Everything is encrypted in transit. Files, messages and case notes are also encrypted on our servers. Photos lose their location and other metadata. Live sessions are not recorded. Notifications and crash reports never hold message or case text.",
    },
    {
      heading: "Other services",
      text: "If you give a US NPI, we look it up in the public NPI registry. Notifications pass through Apple or Google, and crash reports may go to Sentry.",
    },
    {
      heading: "Your choices",
      text: "You can edit your profile, download your data or delete your account from the Menu. Deletion signs you out at once and erases your data within 30 days, except for cases that the law requires us to keep. For any question, write to us in the Support Center.",
    },
  ],
};
