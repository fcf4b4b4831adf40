#pragma once

// On iOS the 64-bit integers are `long long`, so `std::min(size_t, uint64_t)` compiles everywhere but there.
// These guards keep glibc from declaring them as `long`.
#define _BITS_STDINT_INTN_H
#define _BITS_STDINT_UINTN_H

using int8_t = signed char;
using int16_t = short;
using int32_t = int;
using int64_t = long long;
using uint8_t = unsigned char;
using uint16_t = unsigned short;
using uint32_t = unsigned int;
using uint64_t = unsigned long long;
