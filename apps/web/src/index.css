@import "tailwindcss";
@import "@fontsource/playfair-display/500.css";
@import "@fontsource/poppins/400.css";
@import "@fontsource/poppins/500.css";

@config "../tailwind.config.ts";

@theme {
  --font-sans: Poppins, system-ui, sans-serif;
  --font-serif: "Playfair Display", Georgia, serif;

  --text-title: 2rem;
  --text-title--line-height: 2.5rem;
  --text-section: 1.375rem;
  --text-section--line-height: 1.75rem;
  --text-caption: 0.8125rem;
  --text-caption--line-height: 1.25rem;

  --radius-card: 1.5rem;
  --radius-tile: 1rem;
  --radius-field: 0.875rem;

  --shadow-card: 0 2px 10px color-mix(in srgb, var(--scrim) 8%, transparent);
  --shadow-overlay: 0 12px 40px
    color-mix(in srgb, var(--scrim) 35%, transparent);

  --animate-fade-in: fade-in 220ms ease-out;

  @keyframes fade-in {
    from {
      opacity: 0;
    }
  }
}

@layer base {
  * {
    border-color: var(--border);
  }

  body {
    font-size: var(--text-sm);
    font-variant-numeric: lining-nums;
    -webkit-font-smoothing: antialiased;
    color: var(--foreground);
    background: var(--background);

    @media print {
      background: none;
    }
  }

  :focus-visible {
    outline: 2px solid var(--primary);
    outline-offset: 2px;
  }

  button:enabled {
    cursor: pointer;
  }
}

@page {
  margin: 16mm;
}
