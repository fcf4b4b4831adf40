# The parsers are all in io, so only that and core are instrumented.
file(GLOB_RECURSE PARSER_SOURCES CONFIGURE_DEPENDS ${PROJECT_SOURCE_DIR}/core/*.cpp ${PROJECT_SOURCE_DIR}/io/*.cpp)
add_library(cyclora_parsers STATIC ${PARSER_SOURCES} fuzz_target.cpp)
set_target_properties(cyclora_parsers PROPERTIES UNITY_BUILD ON)
get_target_property(ENGINE_LIBRARIES cyclora_engine LINK_LIBRARIES)
get_target_property(ENGINE_OPTIONS cyclora_engine COMPILE_OPTIONS)
# Debian builds LibRaw with GCC's OpenMP runtime, and its plain -fopenmp would make Clang link another.
target_link_libraries(cyclora_parsers PUBLIC ${ENGINE_LIBRARIES} -fopenmp=libgomp)
target_include_directories(cyclora_parsers PUBLIC ${PROJECT_SOURCE_DIR})
target_compile_features(cyclora_parsers PUBLIC cxx_std_20)
set(SANITIZER_OPTIONS -fsanitize=fuzzer,address,undefined -fno-sanitize-recover=all)
target_compile_options(cyclora_parsers PUBLIC ${ENGINE_OPTIONS} ${SANITIZER_OPTIONS} -O1)
target_link_options(cyclora_parsers PUBLIC ${SANITIZER_OPTIONS})

# One libFuzzer executable for each *_fuzzer.cpp; the target engine_fuzzers builds all.
add_custom_target(engine_fuzzers)
foreach(PARSER dng exif heif opcode xmp)
  add_executable(${PARSER}_fuzzer ${PARSER}_fuzzer.cpp)
  target_link_libraries(${PARSER}_fuzzer PRIVATE cyclora_parsers)
  add_dependencies(engine_fuzzers ${PARSER}_fuzzer)
endforeach()
