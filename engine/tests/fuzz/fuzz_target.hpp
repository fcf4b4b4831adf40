#pragma once

#include "io/bytes.hpp"

namespace cyclora {

// Each fuzzer defines this. An EngineError is a correct refusal, and any other exception is a failure.
void parseFuzzInput(ByteSpan input);

}  // namespace cyclora
