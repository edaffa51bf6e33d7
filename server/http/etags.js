// The tag may come back in a list, or weakened by a proxy.
export const callerHas = (request, tag) =>
  Boolean(request.headers['if-none-match']?.includes(`"${tag}"`));

export const setEtag = (reply, tag) => reply.header('etag', `W/"${tag}"`);
