export interface Message {
  id: string;
  defaultMessage: string;
}

export type Messages<Key extends string> = Record<Key, Message>;

/** Declares English ICU messages. The catalogues translate each as `<scope>.<key>`. */
export const defineMessages = <Key extends string>(
  scope: string,
  texts: Record<Key, string>,
): Messages<Key> =>
  Object.fromEntries(
    Object.entries<string>(texts).map(([key, defaultMessage]) => [
      key,
      {id: `${scope}.${key}`, defaultMessage},
    ]),
  ) as Messages<Key>;
