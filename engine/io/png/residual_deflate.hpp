#pragma once

#include "io/bytes.hpp"

namespace cyclora {

// Compresses filtered pixels into non-final deflate blocks (RFC 1951) that end on a byte boundary.
// Photographs repeat no strings, so only long runs of zeros are matched. zlib's fastest mode gives a slightly
// smaller file in six times the time.
Bytes deflateResiduals(ByteSpan input);

}  // namespace cyclora
