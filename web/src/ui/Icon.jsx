/** A decorative icon. `path` comes from @mdi/js. */
export function Icon({ path, size = 24 }) {
  return (
    <svg viewBox="0 0 24 24" width={size} height={size} fill="currentColor" aria-hidden="true">
      <path d={path} />
    </svg>
  );
}
