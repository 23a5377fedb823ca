export function getCompletionDraftKeys(requestId: string) {
  return {
    values: `completion:${requestId}`,
    photos: `completion:${requestId}:photos`,
  };
}
