interface MessageTree {
  [key: string]: string | MessageTree;
}

/** The compiler rejects German messages whose keys differ from the English ones. */
export function defineMessages<Messages extends MessageTree>(messages: {
  en: Messages;
  de: NoInfer<Messages>;
}) {
  return messages;
}
