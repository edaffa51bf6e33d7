const BREAK_MS = 2000;

const BREAKS = {
  // Every connection is reset.
  drop: link => link.setCondition('down'),
  // Nothing moves, and then TCP carries on.
  stall: link => link.setCondition('silent'),
  // Connections die with no reset, as when a carrier forgets them.
  'quiet drop': link => {
    link.setCondition('silent');
    link.uplink.cut({ isNoticed: false });
  },
};

// Breaks a phone's link for 2 s, every 20 to 40 s, until `phone.stopInterrupting`.
// While `isReported()`, NetInfo says so.
export const keepInterrupting = ({ clock }, phone, kind, isReported) => {
  const report = isConnected => isReported() && phone.reportSignal(isConnected);
  let timer;

  const interrupt = () => {
    const { condition } = phone.link;
    if (condition === 'good') {
      BREAKS[kind](phone.link);
      report(false);
      clock.setTimeout(() => {
        phone.link.setCondition(condition);
        report(true);
      }, BREAK_MS);
    }
    scheduleNext();
  };
  const scheduleNext = () => {
    const upMs = 20_000 + clock.random() * 20_000;
    timer = clock.setTimeout(interrupt, BREAK_MS + upMs);
  };

  scheduleNext();
  phone.stopInterrupting = () => clock.clearTimeout(timer);
};
