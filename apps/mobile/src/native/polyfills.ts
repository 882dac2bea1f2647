// Globals that dependencies need and Hermes lacks. An entry point imports this file first.

// `crypto.getRandomValues`, for uuid.
import "react-native-get-random-values";
