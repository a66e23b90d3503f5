/** +1 202 555 0101 to 0109, a range reserved for fiction. They sign in by the ordinary code flow. */
export const TEST_LOGIN_PHONES = Array.from({ length: 9 }, (_, index) => `+1202555010${index + 1}`);
