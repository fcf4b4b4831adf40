# One libFuzzer executable for each *_fuzzer.cpp; the target engine_fuzzers builds all.
target_compile_options(cyclora_engine PUBLIC -fsanitize=fuzzer-no-link,address,undefined -fno-sanitize-recover=all)
target_link_options(cyclora_engine PUBLIC -fsanitize=address,undefined)

add_custom_target(engine_fuzzers)
foreach(PARSER dng exif heif opcode xmp)
  add_executable(${PARSER}_fuzzer ${PARSER}_fuzzer.cpp fuzz_target.cpp)
  target_link_libraries(${PARSER}_fuzzer PRIVATE cyclora_engine)
  target_link_options(${PARSER}_fuzzer PRIVATE -fsanitize=fuzzer)
  add_dependencies(engine_fuzzers ${PARSER}_fuzzer)
endforeach()
