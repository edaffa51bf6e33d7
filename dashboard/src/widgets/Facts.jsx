export const Facts = ({ children }) => <dl className="facts">{children}</dl>;

export const Fact = ({ label, children }) =>
  children ? (
    <>
      <dt>{label}</dt>
      <dd className="typed">
        <bdi>{children}</bdi>
      </dd>
    </>
  ) : null;
