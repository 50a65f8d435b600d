export function Logo() {
  return (
    <span className="flex items-center gap-3 font-medium font-serif text-section">
      <img alt="" height={36} src="/logo.svg" width={36} />
      Sutura
    </span>
  );
}
