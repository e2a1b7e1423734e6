export function ControlGroup({ children, hint, title }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
      {hint ? <p>{hint}</p> : null}
    </section>
  );
}

/** `buttons` is a list of { label, onClick, isSelected }. */
export function ButtonRow({ buttons }) {
  return (
    <div className="button-row">
      {buttons.map(({ isSelected, label, onClick }) => (
        <button key={label} aria-pressed={isSelected} type="button" onClick={onClick}>
          {label}
        </button>
      ))}
    </div>
  );
}
