/* A picture beside the console's words, or above them when the text is large. */
.lead {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 16px;
  --width: 56px;
}

.lead > div {
  display: grid;
  flex: 1 1 8rem;
  gap: 2px;
  min-width: 0;
}
