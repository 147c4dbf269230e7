/* A record's name, which opens its form. */
.opens {
  min-height: 24px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--accent);
  text-align: start;
}

.opens:hover {
  text-decoration: underline;
}

.brief {
  display: -webkit-box;
  max-width: 44rem;
  overflow: hidden;
  color: var(--quiet);
  font-size: 0.8125rem;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 1;
}
