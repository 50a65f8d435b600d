import { randomUUID } from "node:crypto";

export function buildPage<Item>(
  items: Item[],
  nextCursor: string | null = null
) {
  return { items, nextCursor };
}

export function buildUser(overrides = {}) {
  return {
    id: randomUUID(),
    email: "amara@example.com",
    displayName: "Amara Phiri",
    headline: "District surgeon",
    specialty: "",
    bio: "",
    photoUrl: null,
    role: "supporter",
    verification: "none",
    isVerified: false,
    timezone: "Africa/Blantyre",
    country: "MW",
    countryName: "Malawi",
    languages: [],
    languageNames: [],
    isOpenToMentoring: false,
    followerCount: 0,
    followingCount: 0,
    theme: "system",
    ...overrides,
  };
}

export function buildPost(overrides = {}) {
  return {
    id: randomUUID(),
    author: buildUser({ displayName: "Kenji Sato" }),
    targetType: "profile",
    targetName: null,
    text: "Tips for suture practice?",
    media: [],
    likeCount: 0,
    commentCount: 0,
    isLiked: false,
    canEdit: false,
    canDelete: false,
    createdAt: "2027-01-08T09:00:00Z",
    editedAt: null,
    ...overrides,
  };
}
