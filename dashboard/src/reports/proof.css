.proof {
  max-width: 820px;
  padding: clamp(16px, 4vw, 40px);
}

.proof header {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 24px;
  align-items: baseline;
  justify-content: space-between;
  margin-bottom: 24px;
  padding-bottom: 16px;
  border-bottom: 2px solid;
}

.proof h2 {
  margin: 0;
  font-size: 1.5rem;
}

.proof section {
  margin-top: 24px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
  break-inside: avoid;
}

.whole-photos {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(260px, 100%), 1fr));
  column-gap: 16px;
}

.whole-photos figure {
  margin: 20px 0 0;
  break-inside: avoid;
}

.whole-photos img {
  display: block;
  max-width: 100%;
  max-height: 100mm;
  margin-bottom: 4px;
}

@page proof {
  /* With no margin, the browser prints no web address or date of its own. */
  margin: 0;
}

@media print {
  :root:has(.proof) {
    color-scheme: light;
  }

  body:has(.proof) {
    page: proof;
    background: white;
  }

  body:has(.proof) :not(:has(.proof), .proof, .proof *) {
    display: none;
  }

  main.page:has(.proof) {
    padding: 0;
  }

  .card.proof {
    --mutedText: #444;
    --border: #aaa;

    max-width: none;
    padding: 16mm;
    border: 0;
    background: white;
    color: black;
    box-shadow: none;
    box-decoration-break: clone;
  }
}
