export const DELETION_CONSEQUENCES = [
  "You’re signed out everywhere at once, and shown as “Former member”.",
  "Sessions that you host are cancelled, and your groups pass to another member.",
  "After 7 days your profile, posts, messages, cases and files are erased. A case is kept only if the law requires it.",
];

export const DELETION_CONFIRMATION = {
  title: "Delete your account?",
  message:
    "Your profile, posts, messages, cases and files will be erased. This can’t be undone.",
  confirmLabel: "Delete for good",
  isDestructive: true,
};
