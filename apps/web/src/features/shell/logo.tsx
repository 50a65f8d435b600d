interface LogoProps {
  nameClassName?: string;
}

export function Logo({ nameClassName }: LogoProps) {
  return (
    <span className="flex items-center gap-3 font-medium font-serif text-section">
      <img alt="" height={36} src="/logo.svg" width={36} />
      <span className={nameClassName}>Sutura</span>
    </span>
  );
}
