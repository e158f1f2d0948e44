/** Every storage key that holds practice data of a profile starts with this prefix. */
export function getProfileKeyPrefix(profileId: string): string {
  return `profile/${profileId}/`;
}
