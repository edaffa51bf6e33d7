// The replies that count as success, for a request's `accept`.
export const json =
  schema =>
  ({ status, data }) =>
    status === 200 || status === 201 ? schema.safeParse(data).data : undefined;

export const noContent = ({ status }) => (status === 204 ? null : undefined);
