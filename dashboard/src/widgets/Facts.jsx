export const Facts = ({ children }) => <dl className="facts">{children}</dl>;

export const Fact = ({ label, children }) =>
  children ? (
    <>
      <dt>{label}</dt>
      <dd className="typed">
        {typeof children === 'string' ? <bdi>{children}</bdi> : children}
      </dd>
    </>
  ) : null;
