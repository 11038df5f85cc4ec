/** Refetches the queries whose key begins with one of `scopes`. Services call it after a write. */
export const invalidateQueries = ({ queryClient }, ...scopes) =>
    queryClient.invalidateQueries({ predicate: ({ queryKey }) => scopes.includes(queryKey[0]) });
