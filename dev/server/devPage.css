:root {
  color-scheme: dark light;
  font:
    16px/1.5 system-ui,
    sans-serif;
}
body {
  max-width: 44rem;
  margin: 2rem auto;
  padding: 0 1rem;
}
nav,
form {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem;
  align-items: center;
  margin-block: 1rem;
}
article {
  border: 1px solid #8886;
  border-radius: 12px;
  padding: 0 1rem;
  margin-block: 1rem;
}
button,
input,
select {
  font: inherit;
  padding: 0.5rem 0.75rem;
}
pre {
  white-space: pre-wrap;
}
