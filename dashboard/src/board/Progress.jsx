export const Progress = ({ done, total, overdue }) => (
  <>
    {done} of {total} done
    {overdue > 0 && (
      <>
        {' · '}
        <span className="danger-text">{overdue} overdue</span>
      </>
    )}
    <span className="progress-bar">
      <span style={{ flex: done, background: 'var(--success)' }} />
      <span style={{ flex: overdue, background: 'var(--danger)' }} />
      <span style={{ flex: total - done - overdue }} />
    </span>
  </>
);
