/** Returns a new set with `member` added, or removed if it was there. */
export function toggleMember<Member>(members: Iterable<Member>, member: Member): Set<Member> {
  const result = new Set(members);
  if (!result.delete(member)) result.add(member);
  return result;
}
