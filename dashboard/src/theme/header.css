.top-bar {
  position: sticky;
  top: 0;
  z-index: 100;
}

.top-bar > .notice {
  justify-content: center;
  border-radius: 0;
}

.header {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  align-items: center;
  padding-inline: max(24px, (100% - 1392px) / 2);
  background: var(--header);
  color: var(--onHeader);
}

.header :focus-visible {
  outline: 2px solid var(--onHeader);
  outline-offset: -4px;
}

.header nav {
  display: flex;
  flex: 1;
}

.nav-link {
  display: flex;
  gap: 8px;
  align-items: center;
  height: 64px;
  padding-inline: 16px;
  color: inherit;
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}

.nav-link:hover,
.nav-link[aria-current] {
  background: rgb(0 0 0 / 16%);
}

.nav-link[aria-current] {
  box-shadow: inset 0 -3px var(--onHeader);
}

.skip-link {
  position: absolute;
  top: -64px;
  z-index: 101;
  padding: 16px;
  background: var(--card);
  color: var(--primary);
}

.skip-link:focus {
  top: 0;
}

@media (width < 900px) {
  .nav-link {
    padding-inline: 8px;
  }

  .nav-link .lucide {
    display: none;
  }
}

@media (width < 740px) {
  .top-bar {
    position: static;
  }

  .header {
    justify-content: space-between;
    gap: 0 8px;
    padding: 8px 12px 0;
  }

  /* The word would wrap the header, and the page would jump once it was live. */
  .header [data-live='connecting'] {
    display: none;
  }

  .header nav {
    flex-basis: 100%;
    order: 1;
  }

  .nav-link {
    flex: 1 0 auto;
    justify-content: center;
    height: 48px;
    padding-inline: 6px;
  }
}
