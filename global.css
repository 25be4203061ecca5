@tailwind base;
@tailwind components;
@tailwind utilities;

/* React Native Web's Text has no onPressIn. */
@media screen {
  button:active {
    opacity: 0.6;
  }
}
